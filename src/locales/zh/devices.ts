export const devices = {
  unavailable: {
    title: '面板',
    heading: '无权访问',
    message: '此面板已被删除，或已不再与您共享。',
    action: '返回设备列表',
  },
};
