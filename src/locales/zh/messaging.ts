export const messaging = {
  intro: '绑定聊天工具后，即使应用已关闭，也能在其中收到报警。',
  url: {
    label: 'Webhook 地址',
    hint: '在 Slack、Mattermost 或 Google Chat 等聊天工具中创建传入 Webhook，并将其地址粘贴到这里。验证码将发送到该聊天。',
  },
  link: '绑定消息账户',
  linked: {
    title: '消息账户已绑定',
    message: '所有已开启推送的面板，其报警都会发送到您的聊天。',
  },
  unlink: {
    action: '解绑消息账户',
    title: '解绑消息账户？',
    message: '您的聊天将不再收到报警，报警仍会显示在“消息”中。',
    confirm: '解绑',
    done: '消息账户已解绑',
  },
};
