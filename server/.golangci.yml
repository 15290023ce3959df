version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, errorlint, exhaustruct_v5, forbidigo, revive, unconvert, usestdlibvars]
  settings:
    exhaustruct_v5:
      explicit-mode: true
      enforce-patterns: ['karwan/internal/language\.Translation']
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: '^gorm\.DB\.(Save|Or)$'
          msg: it can lose the organization scope
        - pattern: '^gorm\.DB\.AutoMigrate$'
          msg: the schema changes through migrations only
  exclusions:
    presets: [std-error-handling]
    rules:
      # openapi.yaml documents each handler.
      - path: internal/httpapi/
        text: 'exported method Handlers\.'
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [karwan]
