// Plays a batch of messages on the native core, as `replayOnWasm` in tape.js does on the other.
//
//   replay FOLDER RATE_HZ BLOCKS BLOCKS_PER_POLL [FILE_NUMBER PATH]...
//
// It reads FOLDER/batch, and writes FOLDER/result as floats: the left side, the right side, the
// seconds that each block took, and the seconds of processor time that everything took.
#include <chrono>
#include <ctime>
#include <filesystem>
#include <fstream>

#include "EngineRig.h"
#include "base/Signal.h"

namespace {

using Clock = std::chrono::steady_clock;

float secondsSince(Clock::time_point start) {
  return std::chrono::duration<float>(Clock::now() - start).count();
}

template <class Item>
std::vector<Item> readFile(const std::filesystem::path& path) {
  std::vector<Item> items(std::filesystem::file_size(path) / sizeof(Item));
  std::ifstream(path, std::ios::binary)
      .read(reinterpret_cast<char*>(items.data()), std::ssize(items) * sizeof(Item));
  return items;
}

}  // namespace

int main(int count, char** words) {
  using namespace kb;
  const std::filesystem::path folder = words[1];
  const double rateHz = std::stod(words[2]);
  const size_t blocks = std::stoul(words[3]), blocksPerPoll = std::stoul(words[4]);
  const size_t frames = blocks * kBlockFrames;
  std::vector<float> result(2 * frames + blocks + 1);

  const std::clock_t start = std::clock();
  test::MemoryFiles files;
  for (int at = 5; at + 1 < count; at += 2) {
    files.bytes[std::stoul(words[at])] = readFile<std::byte>(words[at + 1]);
  }
  Engine engine(rateHz);
  Loader loader(files);
  engine.receive(readFile<wire::Cell>(folder / "batch"));
  for (size_t block = 0; block < blocks; ++block) {
    while (block % blocksPerPoll == 0) {
      const wire::Cells requests = engine.poll().requests;
      if (requests.empty()) break;
      engine.receive(loader.serve(requests));
    }
    const size_t at = block * kBlockFrames;
    const auto blockStart = Clock::now();
    engine.render({.output = {&result[at], &result[frames + at]},
                   .frames = kBlockFrames,
                   .heardAtSeconds = static_cast<double>(at) / rateHz});
    result[2 * frames + block] = secondsSince(blockStart);
  }
  result.back() = static_cast<float>(std::clock() - start) / CLOCKS_PER_SEC;

  std::ofstream(folder / "result", std::ios::binary)
      .write(reinterpret_cast<const char*>(result.data()), std::ssize(result) * sizeof(float));
}
