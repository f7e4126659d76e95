// PM2 configuration. The server reads its settings from .env, not from this file.
module.exports = {
  apps: [
    {
      name: 'keyway',
      // A symbolic link to the active release, so that `pm2 reload` picks up a new one.
      cwd: '/srv/keyway/current',
      script: 'server/server.js',
      // As in `npm start`. With the default limit, V8 lets the heap grow to four times its live size.
      node_args: ['--max-old-space-size=1024'],
      exec_mode: 'cluster',
      instances: 2,
      env: { NODE_ENV: 'production' },
      time: true,
      merge_logs: true,
      // The server waits up to 30 s for active requests.
      kill_timeout: 35_000,
      listen_timeout: 30_000,
      // The server exits if PostgreSQL is down at startup. By default PM2 would stop after 16 tries.
      restart_delay: 2000,
      max_restarts: 100_000,
    },
  ],
};
