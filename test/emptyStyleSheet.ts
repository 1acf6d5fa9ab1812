// Jest cannot parse CSS, so `className` yields no style in tests.
export {};
