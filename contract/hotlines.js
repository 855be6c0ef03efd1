/** Korea's numbers for the police and for young people's counselling. */
export const HOTLINES = { police: '112', youth: '1388' };

/** After a report for one of these reasons, somebody may need help sooner than a moderator gives it. */
export const HOTLINE_REASONS = ['harassment', 'sexual_content', 'underage'];
