import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/staff/',
  css: { postcss: { plugins: [tailwindcss(`${import.meta.dirname}/tailwind.config.ts`)] } },
  build: {
    chunkSizeWarningLimit: 1000,
    rollupOptions: {
      // Libraries mark their files "use client", which means nothing without server rendering.
      onwarn: (warning, warn) => warning.code === 'MODULE_LEVEL_DIRECTIVE' || warn(warning),
    },
  },
  server: { proxy: { '/api': 'http://127.0.0.1:8080' } },
});
