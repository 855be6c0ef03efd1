import { MAILED_CODE, MINUTE } from '../platform/limits.js';

const MINUTES = MAILED_CODE.lifetimeMs / MINUTE;

const TEXTS = {
  en: {
    email: {
      subject: 'Confirm your email for Profile Chat',
      intro: 'Enter this code in Profile Chat to confirm your email.',
    },
    password: {
      subject: 'Reset your Profile Chat password',
      intro: 'Enter this code in Profile Chat to choose a new password.',
    },
    closing: [
      `It works once, for ${MINUTES} minutes. Tell it to nobody: we will never ask for it.`,
      'If you did not ask for a code, you can ignore this mail.',
    ],
  },
  ko: {
    email: {
      subject: '[프로필챗] 이메일 인증 코드',
      intro: '이메일을 인증하려면 프로필챗에 아래 코드를 입력해 주세요.',
    },
    password: {
      subject: '[프로필챗] 비밀번호 재설정 코드',
      intro: '비밀번호를 재설정하려면 프로필챗에 아래 코드를 입력해 주세요.',
    },
    closing: [
      `코드는 ${MINUTES}분 동안 한 번만 사용할 수 있습니다. 누구에게도 알려 주지 마세요.`,
      '직접 요청하지 않았다면 이 메일은 무시하셔도 됩니다.',
    ],
  },
};

export const MAIL_LANGUAGES = Object.keys(TEXTS);

export function writeCodeMail(language, purpose, code) {
  const { subject, intro } = TEXTS[language][purpose];
  return { subject, text: [intro, '', code, '', ...TEXTS[language].closing].join('\n') };
}
