import { CODE_LIFETIME_MINUTES } from '@/shared/api/accountOperations';
import type { Language } from '@/shared/documents/user';

const en = {
  actions: {
    register: 'register',
    signIn: 'sign in',
    resetPassword: 'reset your password',
    changeIdentifier: 'confirm your new contact details',
    linkMessaging: 'receive alarms in this chat',
  },
  formatSubject: (action: string) => `Your Panelhand code to ${action}`,
  formatText: (action: string, code: string) =>
    `${code} is your Panelhand code to ${action}. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
};

const zh: typeof en = {
  actions: {
    register: '注册',
    signIn: '登录',
    resetPassword: '重置密码',
    changeIdentifier: '确认新的联系方式',
    linkMessaging: '在此聊天中接收报警',
  },
  formatSubject: (action) => `Panelhand 验证码：${action}`,
  formatText: (action, code) =>
    `【Panelhand】验证码 ${code}，用于${action}，${CODE_LIFETIME_MINUTES} 分钟内有效。请勿告诉他人。`,
};

const CATALOGS: Record<Language, typeof en> = { en, zh };

export type CodePurpose = keyof typeof en.actions;

export const CODE_PURPOSES = Object.keys(en.actions) as CodePurpose[];

/** `text` fits into one SMS, since a gateway may truncate a longer one. */
export function formatCodeMessage(language: Language, purpose: CodePurpose, code: string) {
  const { actions, formatSubject, formatText } = CATALOGS[language];
  return { subject: formatSubject(actions[purpose]), text: formatText(actions[purpose], code) };
}
