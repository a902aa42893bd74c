module.exports = {
  '*.{js,ts,tsx}': ['eslint --fix --max-warnings 0', 'prettier --write'],
  '*.{json,md}': 'prettier --write',
};
