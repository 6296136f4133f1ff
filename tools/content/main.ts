import { runCli } from './cli';

// three announces the deprecation of its CommonJS entry, which means nothing to an editor.
process.noDeprecation = true;

// OpenCV answers an unhandled rejection by printing its whole source, so the error is caught here.
runCli(process.argv.slice(2), process).then(
  (exitCode) => {
    process.exitCode = exitCode;
  },
  (error: unknown) => {
    console.error(error);
    process.exit(2);
  },
);
