# A script run on a fresh clone installs first, so each README command stands alone.
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
