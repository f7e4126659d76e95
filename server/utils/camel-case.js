/** "company_name" and "COMPANY_NAME" become "companyName". */
const camelCase = (name) =>
  name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

module.exports = { camelCase };
