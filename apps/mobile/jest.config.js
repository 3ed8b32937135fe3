const projects = ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    // The preset's caller, plus the React Compiler that the bundler applies.
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            {
                caller: {
                    name: 'metro',
                    bundler: 'jest',
                    platform,
                    supportsReactCompiler: true,
                },
            },
        ],
    },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|sonner-native))',
        '/node_modules/@react-native/babel-preset/',
    ],
}));

// The default leaves a core idle, which halves the speed on two cores.
module.exports = { projects, maxWorkers: '100%', testTimeout: 120_000 };
