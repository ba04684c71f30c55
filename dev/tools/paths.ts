import path from 'node:path';

export const repositoryDirectory = path.resolve(__dirname, '../..');
export const devDirectory = path.join(repositoryDirectory, 'dev');
export const serverDirectory = path.join(repositoryDirectory, 'server');
export const expoCliPath = require.resolve('expo/bin/cli');
