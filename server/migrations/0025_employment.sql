alter table settings add column is_employed boolean;
