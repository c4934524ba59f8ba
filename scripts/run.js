// Every npm script starts here, so that each works in a fresh clone and on an old Node.
const { ensureDependencies } = require("./setup/dependencies");
const {
  nodeIsNewEnough,
  restartOnNewerNode,
  settleOnThisNode,
} = require("./setup/node");
const { say } = require("./setup/shell");

async function main([task, ...args]) {
  if (!nodeIsNewEnough()) return restartOnNewerNode();
  settleOnThisNode();
  ensureDependencies();
  await require("./tasks")[task](args);
}

main(process.argv.slice(2)).catch((error) => {
  say(`voice-diary: ${error.message}`);
  process.exit(1);
});
