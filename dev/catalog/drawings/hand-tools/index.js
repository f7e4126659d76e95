module.exports = {
  ...require('./bench-tools'),
  ...require('./pliers-and-cutters'),
  ...require('./wrenches'),
};
