-- Rows as revision 0001 stored them.
INSERT INTO users (id, phone, created_at) VALUES (gen_random_uuid(), '+919822000010', now());

INSERT INTO members (id, user_id, name, dob, sex, relation, created_at)
SELECT gen_random_uuid(), id, 'Asha', '1984-03-14', 'female', 'self', now() FROM users;

INSERT INTO medicines (id, user_id, member_id, name, form, unit, active, revision, created_at)
SELECT gen_random_uuid(), user_id, id, 'Telma 40', 'tablet', 'tablet', true, 1, now() FROM members;

INSERT INTO schedules (id, medicine_id, revision, dose, unit, times, weekdays, start_date, food_timing, effective_from)
SELECT gen_random_uuid(), id, 1, 1, 'tablet', '{20:00}', '{1}', '2027-01-11', 'any', now() FROM medicines;

INSERT INTO dose_logs (id, medicine_id, schedule_id, due_at, dose, unit, food_timing, status, subtracted_stock)
SELECT gen_random_uuid(), medicine_id, id, now(), 1, 'tablet', 'any', 'taken', 1 FROM schedules;

INSERT INTO health_samples (member_id, metric, value, at, source, is_daily_total)
SELECT id, 'weight', 61.5, now(), 'healthStore', false FROM members;

INSERT INTO payments (id, booking_id, amount_paise, state, order_id, checkout_url, attempt_number, created_at,
                      next_verification_at)
VALUES (gen_random_uuid(), gen_random_uuid(), 60000, 'pending', 'order-1', '', 1, now(), now());
