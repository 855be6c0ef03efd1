export const GENDERS = ['male', 'female'];

/** ISO 3166-2 codes, in the order that the app lists them. */
export const REGION_CODES = [
  'KR-11', // Seoul
  'KR-26', // Busan
  'KR-27', // Daegu
  'KR-28', // Incheon
  'KR-29', // Gwangju
  'KR-30', // Daejeon
  'KR-31', // Ulsan
  'KR-50', // Sejong
  'KR-41', // Gyeonggi
  'KR-42', // Gangwon
  'KR-43', // Chungbuk
  'KR-44', // Chungnam
  'KR-45', // Jeonbuk
  'KR-46', // Jeonnam
  'KR-47', // Gyeongbuk
  'KR-48', // Gyeongnam
  'KR-49', // Jeju
];

export const PHOTO_CONTEXTS = ['profile', 'post', 'chat'];
export const REPORT_TARGET_TYPES = ['profile', 'post', 'photo', 'message'];
export const REPORT_REASONS = ['spam', 'sexual_content', 'harassment', 'underage', 'other'];

/** Null suspends for good. */
export const SUSPENSION_DAYS = [7, 30, null];

export const DELETION_WORDS = { en: 'DELETE', ko: '탈퇴' };
