@import 'tailwindcss';
@import 'uniwind';
@import '@rung/ui/theme.css';
