export const server = {
  title: 'Server Settings',
  intro: 'Your account, panels and alarms are kept on this server.',
  host: 'Host',
  hostHint: 'An IPv4 address or a domain. You can also paste a link.',
  port: 'Port',
  portHint: 'Port 443 uses TLS (HTTPS), and port 80 does not.',
  custom: 'Custom',
  customPort: 'Custom port',
  useTls: 'Use TLS (HTTPS)',
  test: 'Test',
  useDefault: 'Fill in the default server',
  results: {
    ok: { title: 'Connection successful', message: 'A Panelhand server answered at this address.' },
    'no-response': {
      title: 'No answer',
      message: 'Check the host, the port, the TLS setting and your network connection.',
    },
    'not-panelhand': {
      title: 'Not a Panelhand server',
      message: 'Something else answered at this address. Check the host and the port.',
    },
    'tls-required': {
      title: 'Another project over plain HTTP',
      message:
        'This server has accounts of its own, and without TLS its answer could be forged. Use port 443 or turn on TLS.',
    },
  },
  change: {
    title: 'Switch to {{server}}?',
    otherProject:
      'This server has accounts of its own, in the project “{{projectId}}”. Its operator gets what you enter, including passwords. Continue only if you trust them.',
    signsOut: 'You will be signed out. Your local panels stay on this phone.',
    confirm: 'Switch server',
  },
};
