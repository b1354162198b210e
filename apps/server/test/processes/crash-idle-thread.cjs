// Preloaded into a server. On SIGUSR2, its worker threads throw outside any task.
const { BroadcastChannel, isMainThread } = require('node:worker_threads');

const channel = new BroadcastChannel('crash');
channel.unref();
if (isMainThread) process.on('SIGUSR2', () => channel.postMessage('now'));
else
  channel.onmessage = () => {
    throw new Error('A thread crashed');
  };
