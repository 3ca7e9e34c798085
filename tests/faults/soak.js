// npm run test:soak -- [--seed 1] [--rounds 10] [--without-deduplication]
import { parseArgs } from "node:util";

import { runCommand } from "../../dev/cli/command.js";
import { ensureTestEmulators } from "../../dev/cli/testEmulators.js";
import { generateScripts } from "./support/operations.js";
import { deleteStoredResults, runSimulation } from "./support/simulation.js";

const ROUND_STEP_COUNT = 1_000;
const MIN_ROUND_FAULT_COUNT = 20;
const CONCURRENT_ROUND_COUNT = 2;

const parseCount = (name, text) => {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${name} must be a positive integer: "${text}"`);
  return Number(text);
};

const readOptions = () => {
  const { values } = parseArgs({
    options: {
      seed: { type: "string", default: "1" },
      rounds: { type: "string", default: "10" },
      "without-deduplication": { type: "boolean", default: false },
    },
  });
  return {
    firstSeed: parseCount("seed", values.seed),
    roundCount: parseCount("rounds", values.rounds),
    beforeRelaunch: values["without-deduplication"] ? deleteStoredResults : undefined,
  };
};

const countFindings = (findings, kind) => findings.filter((item) => item.kind === kind).length;

const runRound = async (seed, beforeRelaunch) => {
  const scripts = generateScripts({ seed, stepCount: ROUND_STEP_COUNT });
  const { ledger, findings } = await runSimulation(scripts, { beforeRelaunch });
  const counts = {
    operations: ROUND_STEP_COUNT,
    saves: ledger.additions.length + ledger.edits.size,
    conflicts: ledger.conflicts.length,
    kills: ledger.killCount,
    cuts: ledger.cutCount,
    lost: countFindings(findings, "lost"),
    duplicated: countFindings(findings, "duplicated"),
  };
  console.log(`Seed ${seed}: ${formatCounts(counts, Object.keys(counts))}`);
  for (const { kind, description } of findings) console.log(`  ${kind}: ${description}`);
  return counts;
};

const formatCounts = (counts, names) => names.map((name) => `${counts[name]} ${name}`).join(", ");

await runCommand(async ({ defer }) => {
  const { firstSeed, roundCount, beforeRelaunch } = readOptions();
  await ensureTestEmulators(defer);
  const startTime = performance.now();
  const seeds = Array.from({ length: roundCount }, (_, index) => firstSeed + index);
  const totals = {};

  const runRemainingRounds = async () => {
    while (seeds.length > 0) {
      const counts = await runRound(seeds.shift(), beforeRelaunch);
      for (const name of Object.keys(counts)) totals[name] = (totals[name] ?? 0) + counts[name];
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_ROUND_COUNT }, runRemainingRounds));

  const minFaultCount = roundCount * MIN_ROUND_FAULT_COUNT;
  const hasEnoughFaults = totals.kills + totals.cuts >= minFaultCount;
  if (!hasEnoughFaults) console.error(`Fewer than ${minFaultCount} kills and cuts occurred`);
  if (!hasEnoughFaults || totals.lost + totals.duplicated > 0) process.exitCode = 1;

  const seconds = Math.round((performance.now() - startTime) / 1000);
  const workNames = ["operations", "saves", "conflicts", "kills", "cuts"];
  console.log(`${formatCounts(totals, workNames)} in ${seconds} s`);
  console.log(formatCounts(totals, ["lost", "duplicated"]));
});
