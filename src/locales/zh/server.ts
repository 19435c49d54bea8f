export const server = {
  title: '服务器设置',
  intro: '您的账户、面板和报警都保存在此服务器上。',
  host: '主机',
  hostHint: 'IPv4 地址或域名，也可以直接粘贴链接。',
  port: '端口',
  portHint: '443 端口使用 TLS (HTTPS)，80 端口不使用。',
  custom: '自定义',
  customPort: '自定义端口',
  useTls: '使用 TLS (HTTPS)',
  test: '测试',
  useDefault: '填入默认服务器',
  results: {
    ok: { title: '连接成功', message: '此地址上的 Panelhand 服务器已响应。' },
    'no-response': { title: '没有响应', message: '请检查主机、端口、TLS 设置和网络连接。' },
    'not-panelhand': {
      title: '不是 Panelhand 服务器',
      message: '此地址上响应的是其他服务，请检查主机和端口。',
    },
    'tls-required': {
      title: '其他项目不能使用明文 HTTP',
      message: '此服务器有独立的账户，不使用 TLS 时其响应可能被伪造。请使用 443 端口或开启 TLS。',
    },
  },
  change: {
    title: '切换到 {{server}}？',
    otherProject:
      '此服务器有独立的账户，属于项目“{{projectId}}”。其运营方会收到您输入的内容，包括密码。请仅在信任对方时继续。',
    signsOut: '您将退出登录。本地面板仍保留在此手机上。',
    confirm: '切换服务器',
  },
};
