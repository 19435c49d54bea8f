export const devices = {
  unavailable: {
    title: 'Panel',
    heading: 'No access',
    message: 'This panel was deleted, or is no longer shared with you.',
    action: 'Back to Devices',
  },
};
