const projects = ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|sonner-native))',
        '/node_modules/@react-native/babel-preset/',
    ],
}));

module.exports = { projects, testTimeout: 60_000 };
