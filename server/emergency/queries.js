export const listEmergencyNumbers = (sql) =>
  sql`select * from emergency_numbers order by "order", id`;
