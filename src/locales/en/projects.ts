export const projects = {
  summary: 'Version {{version}} · {{date}}',
  previewOf: 'Preview of {{name}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  empty: {
    title: 'No projects yet',
    message: 'Publish a project from the configuration software with this account to see it here.',
  },
  failed: {
    title: 'The preview did not load',
    message: 'Check your connection. If the picture has moved, publish the project again.',
  },
  delete: {
    action: 'Delete project',
    title: 'Delete {{name}}?',
    message: 'Version {{version}} leaves this list. No panel is affected.',
  },
  missing: {
    title: 'Project',
    heading: 'This project no longer exists',
    action: 'Back to Projects',
  },
};
