version: '2'
run:
  allow-parallel-runners: true
linters:
  enable:
    - bodyclose
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - modernize
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - testifylint
    - unconvert
    - unparam
  exclusions:
    presets: [std-error-handling]
    rules:
      # Development tools run subprocesses and hold fixed secrets by design.
      - path: ^dev/|_test\.go$
        linters: [gosec]
  settings:
    gosec:
      # errcheck reports unhandled errors.
      excludes: [G104]
formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: hullkeep/server
    goimports:
      local-prefixes: [hullkeep/server]
