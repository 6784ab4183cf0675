{{define "head" -}}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.}} · Storypole</title>
<style>
  :root { color-scheme: light dark; --ground: #f0f4f8; --text: #0b1120; --muted: #526077; --accent: #c2410c; --on-accent: #fff; }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #0b1120; --text: #f0f4ff; --muted: #9aa8bf; --accent: #fb923c; --on-accent: #0b1120; }
  }
  body { margin: 0; background: var(--ground); color: var(--text); font: 1.0625rem/1.6 system-ui, sans-serif; }
  main { max-width: 38rem; margin: 0 auto; padding: 2.5rem 1.25rem; overflow-wrap: anywhere; }
  h1 { margin: 0.25rem 0 1rem; font-size: 2rem; line-height: 1.15; letter-spacing: -0.02em; }
  h2 { margin: 2rem 0 0.25rem; font-size: 1.1875rem; }
  a { color: var(--accent); }
  nav { display: flex; flex-wrap: wrap; gap: 0 1.5rem; margin-top: 2.5rem; }
  nav a { padding: 0.75rem 0; }
  .brand { margin: 0; color: var(--accent); font-size: 0.875rem; font-weight: 700; letter-spacing: 0.12em; text-transform: uppercase; }
  .button { display: block; margin: 1.5rem 0; padding: 1rem; border-radius: 1rem; background: var(--accent); color: var(--on-accent); font-weight: 700; text-align: center; text-decoration: none; }
  .note { color: var(--muted); }
</style>
{{- end}}

{{define "contact" -}}
{{.Name}}{{with .Email}} at <a href="mailto:{{.}}">{{.}}</a>{{else}} through the support link on Storypole's store page{{end}}
{{- end}}

{{define "links" -}}
<nav><a href="terms">Terms</a><a href="privacy">Privacy</a><a href="delete-account">Delete your account</a></nav>
{{- end}}
