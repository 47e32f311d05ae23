function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev|modules|test)/(.*)$': '<rootDir>/$1/$2',
    },
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')] };
