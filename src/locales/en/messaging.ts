export const messaging = {
  intro: 'Link a chat to get alarms there, even while the app is closed.',
  url: {
    label: 'Webhook address',
    hint: 'In your chat tool, such as Slack, Mattermost or Google Chat, create an incoming webhook and paste its address here. A code is posted to that chat.',
  },
  link: 'Link messaging account',
  linked: {
    title: 'Messaging account linked',
    message: 'Your alarms are posted to your chat, for every panel that has push turned on.',
  },
  unlink: {
    action: 'Unlink messaging account',
    title: 'Unlink messaging account?',
    message: 'Your chat gets no more alarms from now on. They still appear in Messages.',
    confirm: 'Unlink',
    done: 'Messaging account unlinked',
  },
};
