export const ROLE_LABELS = {
  buyer: { title: 'Buyer', detail: 'Finds parts, scans bins, asks for quotes and places orders.' },
  admin: { title: 'Admin', detail: 'Also manages members, company details and spending.' },
};

export const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({
  value,
  ...label,
}));
