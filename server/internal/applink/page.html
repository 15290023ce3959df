<!doctype html>
<html lang="{{.Locale}}" dir="{{if .IsRightToLeft}}rtl{{else}}ltr{{end}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta http-equiv="refresh" content="0; url={{.AppURL}}" />
    <title>Karwan</title>
    <style>
      body {
        max-width: 360px;
        margin: 25vh auto 0;
        padding: 0 24px;
        background: #020406;
        color: #f8fafc;
        font: 17px/1.5 system-ui;
        text-align: center;
      }
      a {
        display: block;
        padding: 14px;
        border-radius: 14px;
        background: #17cbe8;
        color: #020406;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>Karwan</h1>
    <p>{{.Hint}}</p>
    <a href="{{.AppURL}}">{{.ButtonLabel}}</a>
  </body>
</html>
