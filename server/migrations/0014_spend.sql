-- The spend report reads only the two indexes below, in which an account's rows are adjacent.
DROP INDEX orders_account;
CREATE INDEX orders_account ON orders (account_id, placed_at)
  INCLUDE (number, status, user_id, job_name, total_cents, savings_cents);

-- The sums of an order's lines for each department.
CREATE TABLE order_department_totals (
  account_id uuid NOT NULL,
  order_number bigint NOT NULL,
  department text NOT NULL,
  total_cents bigint NOT NULL,
  savings_cents bigint NOT NULL,
  PRIMARY KEY (account_id, order_number, department) INCLUDE (total_cents, savings_cents)
);

CREATE FUNCTION save_department_totals(saved_order orders) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- An unpaid order gets new lines when it is submitted again.
  DELETE FROM order_department_totals
  WHERE account_id = saved_order.account_id AND order_number = saved_order.number;

  INSERT INTO order_department_totals
  SELECT saved_order.account_id, saved_order.number, department, sum(qty::bigint * unit_price_cents),
         sum(qty::bigint * greatest(list_price_cents - unit_price_cents, 0))
  FROM order_lines WHERE order_id = saved_order.id GROUP BY department;
END $$;

CREATE FUNCTION update_department_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_department_totals(orders) FROM orders
  WHERE id = ANY(ARRAY(SELECT DISTINCT order_id FROM inserted_lines));
  RETURN NULL;
END $$;
CREATE TRIGGER order_lines_update_department_totals AFTER INSERT ON order_lines
  REFERENCING NEW TABLE AS inserted_lines
  FOR EACH STATEMENT EXECUTE FUNCTION update_department_totals();

SELECT count(save_department_totals(orders)) FROM orders;
