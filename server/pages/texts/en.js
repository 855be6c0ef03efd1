import { DELETION_WORDS } from '../../../contract/choices.js';
import { HOTLINES } from '../../../contract/hotlines.js';
import {
  ADULT_AGE,
  FIRST_MESSAGE_COST,
  FIRST_MESSAGE_REFUND_DAYS,
} from '../../../contract/limits.js';

const goes = {
  title: 'What deletion removes',
  points: [
    'Your points, with no refund',
    'Your profile, email, password and birth date',
    'Every photo, even those you sent in chats',
    'Your posts and your blocked list',
    'Your sign-in and notifications on every device',
  ],
};

const stays = {
  title: 'What stays after deletion',
  points: [
    'Your partners keep your text messages, under “Deleted user”, and cannot reply. When both members are gone, so is the chat.',
    'Reports by or about you, with a copy of what was reported, are kept for 90 days.',
    'Records of purchases and points are kept, tied to no personal details.',
    'If the account is suspended or has a report waiting, a one-way code made from its email is kept until the report is decided or expires, or the suspension ends. Of any other account, nothing of the email is kept.',
  ],
};

const terms = (minAge) => ({
  title: 'Terms',
  intro: 'By making an account on Profile Chat, you agree to these terms.',
  sections: [
    {
      title: 'Your account',
      points: [
        `You must be ${minAge} or older, and give your true birth date. It cannot be changed later.`,
        'You can delete your account at any time, in the app or on this site.',
      ],
    },
    {
      title: 'What is not allowed',
      points: [
        'Sexual content, harassment, spam, fraud, or anything against the law.',
        'Pretending to be someone else, or posting photos that you have no right to post.',
        'Putting a phone number, messenger id or chat link in a profile or a post.',
        'Copying, recording or passing on other members’ photos and messages.',
      ],
    },
    {
      title: 'Reports and suspension',
      points: [
        'Objectionable content and abusive members are not tolerated. You can report any profile, post, photo or message, and block any member.',
        'Profiles, posts and messages to someone who has not answered yet are checked automatically for abuse and sexual solicitation.',
        'Moderators can hide content, and suspend an account for 7 days, 30 days or permanently.',
      ],
    },
    {
      title: 'Points',
      points: [
        `The first message to a new contact costs ${FIRST_MESSAGE_COST} points, whether or not it is answered. Replies, filters and the board are free.`,
        `The points come back if, within ${FIRST_MESSAGE_REFUND_DAYS} days, the recipient is suspended for good, or deletes their account without having answered or blocked you.`,
        'Points are bought through your phone’s app store, which also handles refunds. A refund takes its points back.',
        'You can cancel a purchase within 7 days if its points are unused. Ask the app store, or write to the address below.',
        'A purchase by a minor without a guardian’s consent can be cancelled by the minor or the guardian.',
        'Points have no cash value, and are forfeited when the account is deleted.',
      ],
    },
  ],
});

const privacy = {
  title: 'Privacy policy',
  intro: 'Profile Chat keeps what it needs to run, shows no advertising and sells no data.',
  sections: [
    {
      title: 'What we keep',
      points: [
        'Your email, a one-way hash of your password, and your birth date, to sign you in and check your age.',
        'Your profile, posts, messages, blocks, reports and records of points. Photos are stored without their location or other metadata.',
        'The last day on which you used the app.',
        'Your phone’s notification token and language, while you are signed in on it.',
        'If you choose to stay signed in, a one-way hash of that phone’s key, until you sign out or leave it unused for 90 days.',
        'A one-way hash of each code that we mail you, for 10 minutes, and any new email address that you have asked to move to.',
        'If you change your email while a report about you is waiting, a one-way code of the earlier one, until the report is decided or a suspension ends.',
        'One-way codes of your email and network address, for up to a day, to limit password guessing and other misuse.',
      ],
    },
    {
      title: 'Who sees it',
      points: [
        'Other members see your nickname, gender, region, age band, status message, photos and posts, and whether you were active today, this week, this month or earlier. They never see your email or birth date.',
        'A chat is shown only to its two members. It is stored on our server, without end-to-end encryption.',
        'Moderators see what was reported. A report on a message includes the ten before it, and one on a chat partner includes that chat’s last 200 messages.',
        'The phone app blocks screenshots where the phone allows it. It cannot stop another camera.',
      ],
    },
    {
      title: 'Other companies',
      points: [
        'Apple or Google takes your payment and confirms it to us. We never see your card.',
        'Notifications pass through Apple or Google, and hold no nickname or message text.',
        'If the app crashes, it may send Bugsnag the kind of error, the phone’s model and system, and a random installation id. It never sends your email, messages or photos.',
      ],
    },
    goes,
    stays,
  ],
};

const childSafety = (minAge) => ({
  title: 'Child safety',
  intro:
    'Profile Chat forbids child sexual abuse and exploitation in every form, including grooming and sexual images of minors.',
  sections: [
    {
      title: 'How young members are protected',
      points: [
        `Nobody under ${minAge} may join. A sign-up with a younger birth date is erased at once.`,
        `Members under ${ADULT_AGE} and adults cannot see each other’s profiles or posts, or start a chat. When one of two teenagers turns ${ADULT_AGE}, their chat is read-only until both are.`,
        'Age comes from the birth date that a member gives, and is not checked against an ID. Report anyone who seems to have lied.',
      ],
    },
    {
      title: 'Reporting',
      points: [
        'Every profile, post, photo and message can be reported in the app, even after you block its sender.',
        'Reports of underage members, sexual content and harassment, and reports about teenagers, go to the front of the moderators’ queue. Moderators can remove content from view and suspend an account permanently.',
        'A report keeps a copy of what was reported, even if the account is then deleted.',
      ],
    },
    {
      title: 'If a child is in danger',
      points: [
        `In Korea, call the police on ${HOTLINES.police}. Young people can call ${HOTLINES.youth} for advice.`,
      ],
    },
  ],
});

const deletion = {
  title: 'Delete account',
  intro:
    'Delete your Profile Chat account here, without the app. It takes effect at once and cannot be undone.',
  goes,
  stays,
  labels: {
    email: 'Email',
    password: 'Password',
    confirmation: `Type ${DELETION_WORDS.en} to confirm`,
  },
  submit: 'Delete my account',
  problems: {
    email: 'Enter the email of your account.',
    password: 'Enter your password.',
    confirmation: `To delete your account, type ${DELETION_WORDS.en}.`,
    credentials: 'The email or password is not right, or the account has already been deleted.',
    tooMany: (minutes) => `Too many tries. Try again in ${minutes} min.`,
    fault: 'Something went wrong on our side. Try again in a moment.',
  },
  done: {
    title: 'Your account has been deleted',
    message: 'You have been signed out on every device. Thank you for your time with us.',
  },
};

export const english = ({ minAge }) => ({
  product: 'Profile Chat',
  inEffectFrom: 'In effect from',
  otherLanguage: { code: 'ko', name: '한국어' },
  contact: {
    title: 'Contact',
    operator: 'Operated by',
    writeTo: 'For questions, a forgotten password or a safety concern, write to',
    none: 'The operator of this server has not published a contact address.',
  },
  legal: { terms: terms(minAge), privacy, 'child-safety': childSafety(minAge) },
  deletion,
});
