import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const target = process.env.API_URL;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The pages come as one cached file, so moving between them never waits for code.
  build: { chunkSizeWarningLimit: 1500 },
  server: { proxy: target ? { '/api': { target } } : undefined },
});
