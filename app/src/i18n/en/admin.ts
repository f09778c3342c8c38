export const admin = {
  summary: 'People, plan and audit log',
  adminsOnly: 'Only an administrator can see this.',
  sections: { people: 'People', organisation: 'Organisation' },
} as const;
