export const account = {
  sections: { signIn: '登录信息', alarms: '报警', app: '应用' },
  messaging: { title: '消息账户', linked: '已绑定', notLinked: '未绑定' },
  currentValue: '当前',
  profile: {
    title: '个人资料',
    edit: '编辑用户名和公司',
    company: '公司',
    companyHint: '选填。',
  },
  email: {
    intro: '您用此邮箱登录，他人也通过它与您共享面板。更改后，您的其他手机将退出登录。',
    label: '新邮箱地址',
    done: '邮箱地址已保存。',
  },
  phone: {
    intro: '您用此号码登录，他人也通过它与您共享面板。',
    label: '新手机号码',
    done: '手机号码已保存。',
  },
  password: {
    title: '修改密码',
    intro: '此手机保持登录，您的其他手机将退出登录。',
    forgottenHint: '如果忘记了密码，请退出登录后选择“忘记密码？”。',
    done: '密码已更改。',
  },
  appearance: {
    title: '外观',
    intro: '面板画面始终保持其原有颜色。',
    system: '跟随系统',
    dark: '深色',
    light: '浅色',
  },
  language: {
    title: '语言',
    intro: '发送给您的验证码和报警消息也使用此语言。',
    system: '跟随系统',
    en: 'English',
    zh: '简体中文',
  },
  signOut: {
    title: '退出登录',
    question: '退出登录？',
    message: '已保存的列表将从此手机移除，本地面板会保留。再次登录需要连接服务器。',
  },
  deletion: {
    title: '注销账户',
    intro: '请先输入密码。随后会显示将被删除的内容，您仍可返回。',
    consequences:
      '您的个人资料、分组、工程、消息和消息账户绑定将被删除，您也将退出所有共享给您的面板。您在活动记录中的条目将变为匿名。本地面板仍保留在此手机上。',
    ownedPanels_one: '您拥有的面板也将被删除',
    ownedPanels_other: '您拥有的 {{count}} 台面板也将被删除',
    transferFirst:
      '访客将失去访问权限，任何持有标签的人都可以重新添加该面板。如需继续使用，请先将其转让给访客。',
    noPanels: '您没有拥有的面板，其他人的访问不受影响。',
    guestCount_one: '1 位访客',
    guestCount_other: '{{count}} 位访客',
    question: '注销您的账户？',
    questionWithPanels_one: '注销账户并删除 1 台面板？',
    questionWithPanels_other: '注销账户并删除 {{count}} 台面板？',
    irreversible: '此操作无法撤销。',
    done: '您的账户已注销。',
  },
};
