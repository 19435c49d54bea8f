export const local = {
  title: 'Local Monitoring',
  addByIp: 'Add by IP address',
  addTitle: 'Add local panel',
  edit: 'Edit panel',
  monitorInGrid: 'Monitor in a grid',
  name: 'Name',
  ip: 'IP address',
  port: 'Port',
  password: 'VNC password',
  passwordHint: "Leave empty if the panel has none. It stays in this phone's secure storage.",
  lastSeen: 'Last seen',
  lastSeenAt: 'Last seen: {{time}}',
  never: 'Never',
  removed: 'This panel was removed',
  empty: {
    title: 'No local panels yet',
    message: 'Watch and operate panels on this Wi-Fi, with or without internet.',
    action: 'Enter an address',
  },
  wifiPrompt: {
    title: 'Connect to Wi-Fi',
    message: 'Local monitoring needs this phone on the same Wi-Fi as the panels.',
    action: 'Check again',
  },
  duplicate: {
    title: 'Save this address twice?',
    message: '“{{name}}” has the same address. Add another only if it is at a different site.',
    confirm: 'Add anyway',
  },
  remove: {
    action: 'Remove from this phone',
    title: 'Remove “{{name}}”?',
    message: 'Its address and password are deleted from this phone. The panel keeps running.',
  },
  scan: {
    title: 'Scan LAN',
    caption: 'On Wi-Fi as {{ip}}',
    progress: '{{checkedCount}} of {{totalCount}} addresses checked',
    again: 'Scan again',
    newPanel: 'New panel',
    respondedAt: 'Answered at {{time}}',
    empty: {
      title: 'No panels found on this network.',
      message:
        "Check that the panel's VNC server is on, and that Panelhand has the Local Network permission in the phone's settings.",
    },
  },
};
