export const projects = {
  summary: '版本 {{version}} · {{date}}',
  previewOf: '{{name}} 的预览图',
  zoomIn: '放大',
  zoomOut: '缩小',
  empty: {
    title: '暂无工程',
    message: '在组态软件中使用此账户发布工程后，即可在这里查看。',
  },
  failed: {
    title: '预览图加载失败',
    message: '请检查网络连接。如果图片地址已变更，请重新发布工程。',
  },
  delete: {
    action: '删除工程',
    title: '删除 {{name}}？',
    message: '版本 {{version}} 将从列表中移除，不会影响任何面板。',
  },
  missing: {
    title: '工程',
    heading: '此工程已不存在',
    action: '返回工程列表',
  },
};
