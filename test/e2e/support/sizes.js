export const SIZES = {
  smallPhone: {width: 375, height: 667},
  phone: {width: 390, height: 844},
  sideways: {width: 844, height: 390},
  tablet: {width: 1180, height: 820},
};
