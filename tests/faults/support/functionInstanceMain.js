// The entry of a function instance's child process. It sends its port to functionInstance.js.
import express from "express";

import { HOST } from "../../../dev/ports.js";
import { applyMutations } from "../../../functions/src/index.js";

const server = express()
  .use(express.json(), applyMutations)
  .listen(0, HOST, () => process.send(server.address().port));

process.on("disconnect", () => process.exit());
