<!doctype html>
<html lang="{{.Locale}}" dir="{{if .IsRightToLeft}}rtl{{else}}ltr{{end}}">
  <head>
    <meta charset="utf-8" />
    <title>{{.OrganizationName}}</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <style>
      main {
        margin: 22vh auto 0;
        max-width: 24rem;
        padding: 0 1rem;
        font: 1.0625rem/1.5 system-ui;
        overflow-wrap: anywhere;
        text-align: center;
      }
      button {
        width: 100%;
        min-height: 3.25rem;
        border: 0;
        border-radius: 14px;
        background: #17cbe8;
        color: #020406;
        font: 600 1em system-ui;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <main>
      <h1 dir="auto">{{.OrganizationName}}</h1>
      {{if .IsOptedOut}}
      <p role="status">{{.Confirmation}}</p>
      {{else}}
      <p>{{.Question}}</p>
      <form method="post"><button>{{.ButtonLabel}}</button></form>
      {{end}}
    </main>
  </body>
</html>
