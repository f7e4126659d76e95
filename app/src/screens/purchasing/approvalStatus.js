export const STATUS_STYLES = {
  pending: { title: 'Waiting', tone: 'warning', icon: 'hourglass-outline' },
  approved: { title: 'Approved', tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { title: 'Rejected', tone: 'error', icon: 'close-circle-outline' },
  withdrawn: { title: 'Withdrawn', tone: 'quiet', icon: 'arrow-undo-outline' },
};

/** The API paths whose data changes when a request changes status. */
export const APPROVAL_DEPENDENT_PATHS = ['/approvals', '/orders', '/home'];
