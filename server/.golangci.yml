version: "2"

formatters:
  enable: [gofmt]

linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, nolintlint, unconvert]
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      # Domains import one way: account → overview → watch, household → breach → profile → subscription, auth.
      rules:
        production:
          files: ["**/server/cmd/**", "**/server/internal/**", "**/server/migrations/**", "!$test"]
          deny:
            - { pkg: hearthwatch/server/dev, desc: production code imports no stand-in }
            - { pkg: hearthwatch/server/test, desc: production code imports no fake }
        api:
          files: ["**/internal/api/**"]
          deny:
            - { pkg: hearthwatch/server, desc: generated code imports nothing of ours }
        model:
          files: ["**/internal/model/**"]
          list-mode: lax
          allow: [hearthwatch/server/internal/api]
          deny:
            - { pkg: hearthwatch/server, desc: models import no domain }
        below-account:
          files: ["**/internal/{overview,watch,household,breach,profile,subscription,auth,firm}/**", "!$test"]
          deny:
            - { pkg: hearthwatch/server/internal/account, desc: domains import one way }
            - { pkg: hearthwatch/server/internal/overview, desc: domains import one way }
        below-watch:
          files: ["**/internal/{watch,household,breach,profile,subscription,auth,firm}/**", "!$test"]
          deny:
            - { pkg: hearthwatch/server/internal/watch, desc: domains import one way }
            - { pkg: hearthwatch/server/internal/household, desc: domains import one way }
        below-breach:
          files: ["**/internal/{profile,subscription,auth,firm}/**", "!$test"]
          deny:
            - { pkg: hearthwatch/server/internal/breach, desc: domains import one way }
            - { pkg: hearthwatch/server/internal/profile, desc: domains import one way }
