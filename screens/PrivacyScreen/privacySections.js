export const PRIVACY_SECTIONS = [
  {
    title: 'Your notebooks',
    statements: [
      {
        icon: 'cellphone-lock',
        title: 'They stay on this device',
        text: 'Writing, drawing, PDFs and recording need no account. Scanned text is recognised on the device, and graphs are worked out here too. On Android, the recogniser sends Google usage statistics, but never your pages.',
      },
      {
        icon: 'folder-sync-outline',
        title: 'Sync uses your own drive',
        text: 'Sync, backups and exports go only where you send them. They never pass through our server.',
      },
    ],
  },
  {
    title: 'Cloud AI',
    statements: [
      {
        icon: 'hand-back-right-outline',
        title: 'You are asked first, every time',
        text: 'You see exactly what will be sent before it leaves this device. If you decline, nothing is sent.',
      },
      {
        icon: 'account-outline',
        title: 'Your account holds no notebook content',
        text: 'Cloud AI needs you to sign in with Apple. The account records your plan, your trial and the credits you have used.',
      },
      {
        icon: 'server-outline',
        title: 'Our server keeps no requests',
        text: 'A request goes through Nibfolio’s server to OpenAI. The server passes on the answer and stores neither.',
      },
      {
        icon: 'shield-check-outline',
        title: 'OpenAI doesn’t train on your work',
        text: 'OpenAI may keep a request for up to 30 days to check for abuse. It does not use it to train its models.',
      },
    ],
  },
];
