/** @type {import('../../navigation/routes').Route[]} */
export const routes = [];
