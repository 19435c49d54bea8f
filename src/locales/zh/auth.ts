export const auth = { signIn: '登录', identifier: '手机号或邮箱', password: '密码' };
