version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - misspell
    - modernize
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sqlclosecheck
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/internal/testkit/**']
          deny:
            - pkg: storypole/server/internal/testkit
              desc: only tests may import it
  exclusions:
    presets: [std-error-handling]
    rules:
      # Tests run commands and read files that they chose themselves.
      - path: _test\.go$|internal/testkit/
        linters: [gosec]

issues:
  max-same-issues: 0

formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: storypole/server
    goimports:
      local-prefixes: [storypole/server]
