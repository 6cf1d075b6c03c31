import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const target = process.env.API_URL;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  server: { proxy: target ? { '/api': { target } } : undefined },
});
