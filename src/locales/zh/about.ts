export const about = {
  title: '关于',
  appName: 'Panelhand',
  tagline: '管理、共享、查看和操作工业触摸屏面板。',
  version: '版本',
  server: '服务器',
  safety: {
    title: '安全',
    text: 'VNC 中的每次点按都会作用于真实的机器。请在确认无人处于危险中后再操作。Panelhand 不能代替急停装置。',
  },
  privacy: {
    title: '隐私',
    text: '画面由面板直接传输到本机。您的账户、面板和报警保存在上方所示的服务器中。本应用没有广告，也不进行跟踪。',
  },
  credits: {
    title: '致谢',
    text: '字体：Inter 和 JetBrains Mono（SIL Open Font License）。图标：Ionicons（MIT License）。',
  },
};
