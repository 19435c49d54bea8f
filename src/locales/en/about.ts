export const about = {
  title: 'About',
  appName: 'Panelhand',
  tagline: 'Own, share, watch and operate industrial touch panels.',
  version: 'Version',
  server: 'Server',
  safety: {
    title: 'Safety',
    text: 'A tap in VNC acts on the real machine. Operate only when you know that nobody is at risk. Panelhand is no substitute for an emergency stop.',
  },
  privacy: {
    title: 'Privacy',
    text: 'Panel screens travel straight from the panel to this phone. Your account, panels and alarms are stored on the server above. There are no adverts and no tracking.',
  },
  credits: {
    title: 'Credits',
    text: 'Set in Inter and JetBrains Mono (SIL Open Font License), with icons by Ionicons (MIT License).',
  },
};
