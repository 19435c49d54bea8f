export const bulk = {
  panelCount_one: '1 panel',
  panelCount_other: '{{count}} panels',
  scope: '{{panels}} that you own',
  otherPanels: '{{otherCount}} more',
  skippedNotice_one: '1 panel is only shared with you and will be skipped.',
  skippedNotice_other: '{{count}} panels are only shared with you and will be skipped.',
  acknowledge: 'I understand that this cannot be undone',
  noneOwned: {
    title: 'You own none of these panels',
    message:
      'Only the owner of a panel can share, transfer, release or delete it, or set its push.',
  },
  share: {
    label: 'Share',
    confirmTitle: 'Share {{panels}}?',
    confirmMessage:
      '{{identifier}} becomes a guest. Rights: {{rights}}. Where they are a guest already, these rights and this end replace the current ones.',
  },
  transfer: {
    label: 'Transfer',
    coverage: 'Guest of {{sharedCount}} of {{panels}}',
    noGuests: 'Ownership can go only to a guest. Share these panels first.',
    intro: 'You swap roles with this guest. A panel that is not shared with them is skipped.',
  },
  release: {
    label: 'Release all',
    intro: 'Removes every guest. You stay the owner.',
    confirmTitle: 'Release all guests of {{panels}}?',
    confirmMessage: 'Every guest loses access at once, and a live view that they have open ends.',
  },
  delete: {
    label: 'Delete panels',
    intro: 'Deletes the panels themselves, for you and for every guest.',
    confirmTitle: 'Delete {{panels}}?',
    confirmMessage:
      'You and every guest lose access, and names, notes and activity logs are lost. A panel must be added again with its QR code before anyone can use it.',
  },
  push: {
    label: 'Push settings',
    intro: 'With push off, alarms still appear in Messages, but nobody is notified.',
    on: {
      label: 'Push on',
      action: 'Turn push on',
      confirmTitle: 'Turn push on for {{panels}}?',
      confirmMessage: 'You and the guests who receive alarms will be notified of each alarm.',
    },
    off: {
      label: 'Push off',
      action: 'Turn push off',
      confirmTitle: 'Turn push off for {{panels}}?',
      confirmMessage: 'Neither you nor any guest will be notified of alarms.',
    },
  },
  results: {
    progress: '{{finishedCount}} of {{totalCount}} finished',
    done: '{{doneCount}} done',
    skipped: '{{skippedCount}} skipped',
    remaining: '{{remainingCount}} not finished',
    failed: 'The server could not change some panels. Trying again is safe.',
    notSent: 'The server became unreachable. Try again when it is back.',
    leaveTitle: 'Leave before it has finished?',
    leaveMessage: 'Panels that are done stay changed. The rest will not be tried again.',
    leave: 'Leave',
  },
  outcomes: {
    share: 'shared',
    transfer: 'transferred',
    release: 'released',
    delete: 'deleted',
    pushOn: 'push on',
    pushOff: 'push off',
  },
  statuses: {
    failed: 'failed',
    notConfirmed: 'not confirmed',
    notSent: 'not sent',
    notOwner: 'not owner',
    notGuest: 'not a guest',
    waiting: 'waiting',
  },
};
