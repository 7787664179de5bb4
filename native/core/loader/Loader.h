#pragma once

#include <memory>

#include "base/Wire.h"
#include "loader/FileSource.h"

namespace kb {

// Does the slow work on audio files, on a thread or worker of its own. One serves the engine, and
// another answers JavaScript's questions.
class Loader {
 public:
  explicit Loader(FileSource& files);
  ~Loader();

  // The answers last until the next call.
  wire::Cells serve(wire::Cells requests);

 private:
  struct Parts;
  std::unique_ptr<Parts> parts_;
};

}  // namespace kb
