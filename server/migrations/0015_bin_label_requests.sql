-- The `requestId` that created the label, which lets a retried request find it.
ALTER TABLE bin_labels ADD request_id uuid;
CREATE INDEX bin_labels_request ON bin_labels (request_id) WHERE request_id IS NOT NULL;
