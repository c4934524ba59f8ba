// Every npm script starts here, so that each works in a fresh clone and on an old Node.
const { ensureDependencies } = require("./setup/dependencies");
const {
  nodeIsNewEnough,
  restartOnNewerNode,
  settleOnThisNode,
} = require("./setup/node");
const { say } = require("./setup/shell");

async function runTask(task, args) {
  try {
    if (!nodeIsNewEnough()) return restartOnNewerNode();
    settleOnThisNode();
    ensureDependencies();
    await require("./tasks")[task](args);
  } catch (error) {
    say(`voice-diary: ${error.message}`);
    process.exit(1);
  }
}

if (require.main === module)
  void runTask(process.argv[2], process.argv.slice(3));

module.exports = { runTask };
